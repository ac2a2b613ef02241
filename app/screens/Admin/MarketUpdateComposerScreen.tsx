import { zodResolver } from '@hookform/resolvers/zod';
import { marketUpdateSchema, type MutationInput } from '@ruisetu/domain/contract';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../components/DiscardGuard';
import { FormText } from '../../components/FormFields';
import {
  Button,
  Card,
  Dialog,
  Header,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import type { ScreenProps } from '../../routes';

export function MarketUpdateComposerScreen({
  navigation,
}: ScreenProps<'MarketUpdateComposer'>): ReactElement {
  const { t } = useTranslation();
  const postMarketUpdate = useMutation('postMarketUpdate');
  const [update, setUpdate] = useState<MutationInput<'postMarketUpdate'> | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(marketUpdateSchema),
    defaultValues: { title: '', body: '' },
  });

  return (
    <Screen header={<Header title={t('admin.update.title')} />}>
      <ScreenBody>
        <Card>
          <FormText control={control} name="title" label={t('admin.update.headline')} />
          <FormText control={control} name="body" label={t('admin.update.body')} multiline />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('admin.update.post')}
          onPress={handleSubmit((values) => setUpdate(values))}
        />
      </ScreenFooter>
      {update && (
        <Dialog
          title={t('admin.update.confirmTitle')}
          message={update.title}
          onClose={() => setUpdate(null)}
          action={{
            label: t('admin.update.post'),
            run: async () => navigation.replace('MarketUpdate', await postMarketUpdate(update)),
          }}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
