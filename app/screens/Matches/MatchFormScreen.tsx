import { zodResolver } from '@hookform/resolvers/zod';
import { createCriteriaValues, criteriaFormSchema } from '@ruisetu/domain/forms/criteriaForm';
import { allocateMatchId, getMatchScope, type SavedMatch } from '@ruisetu/domain/matching';
import type { CriteriaInput } from '@ruisetu/domain/schemas/criteria';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CriteriaFields } from '../../components/CriteriaFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import {
  Button,
  Card,
  Checkbox,
  Dialog,
  ErrorBanner,
  Header,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/ui';
import { WhatsAppOptIn } from '../../components/WhatsAppOptIn';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useProfile } from '../../hooks/useProfile';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../routes';
import { querySavedMatches } from '../../services/queries';
import { deleteMatch, saveMatch } from '../../services/writes';
import { useIsOnline } from '../../stores/networkStore';

export function MatchFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'MatchForm'>): ReactElement {
  const { t } = useTranslation();
  const { id: userId, whatsappOptIn } = useProfile();
  const isOnline = useIsOnline();
  const task = useTask();
  const { items: matches } = useLiveQuery(querySavedMatches(userId));
  const editedMatch: SavedMatch | null = 'id' in params.match ? params.match : null;
  const [createdAt] = useState(() => editedMatch?.createdAt ?? Date.now());
  const [wasOptedIn] = useState(whatsappOptIn);
  const [whatsapp, setWhatsapp] = useState(editedMatch?.whatsapp ?? false);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(criteriaFormSchema),
    defaultValues: createCriteriaValues({ ...params.match, minPrice: null }),
  });

  async function submitMatch({ minPrice: _minPrice, ...criteria }: CriteriaInput): Promise<void> {
    // A retry after a timeout finds its own pending write by `createdAt`, and reuses that id.
    const id =
      matches?.find((match) => match.createdAt === createdAt)?.id ??
      allocateMatchId(userId, matches ?? []);
    await saveMatch({
      ...criteria,
      id,
      userId,
      scope: getMatchScope(criteria),
      whatsapp,
      createdAt,
    });
    navigation.popTo('SavedMatches');
  }

  return (
    <Screen
      header={
        <Header
          title={t(editedMatch ? 'matches.edit' : 'matches.add')}
          subtitle={t('matches.formHint')}
        />
      }
    >
      <ScreenBody>
        <CriteriaFields form={form} />
        <Card>
          <Checkbox
            label={t('matches.whatsapp')}
            hint={whatsapp && !whatsappOptIn ? t('matches.optInNeeded') : undefined}
            value={whatsapp}
            onChange={setWhatsapp}
          />
          {whatsapp && !wasOptedIn && <WhatsAppOptIn />}
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={task.error} />
        <Row align="stretch">
          {editedMatch && (
            <Button
              fill
              variant="danger"
              label={t('common.delete')}
              disabled={!isOnline}
              onPress={() => setIsDeleteDialogOpen(true)}
            />
          )}
          <Button
            fill
            label={t('common.save')}
            disabled={!isOnline || !matches}
            isPending={task.isPending}
            onPress={form.handleSubmit((criteria) => task.run(() => submitMatch(criteria)))}
          />
        </Row>
      </ScreenFooter>
      {editedMatch && isDeleteDialogOpen && (
        <Dialog
          title={t('matches.deleteTitle')}
          message={t('matches.deleteMessage')}
          onClose={() => setIsDeleteDialogOpen(false)}
          action={{
            label: t('common.delete'),
            isDestructive: true,
            run: () => deleteMatch(editedMatch.id).then(() => navigation.popTo('SavedMatches')),
          }}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
