import type { Catalogue } from '@ruisetu/domain/catalogues/catalogue';
import { LIMITS } from '@ruisetu/domain/limits';
import { formatName } from '@ruisetu/domain/text/lots';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet } from 'react-native';

import { colors, CONTROL_HEIGHT, spacing } from '../../theme';
import { AppFrame } from './AppFrame';
import { Field, type FieldProps, getControlStyle } from './Field';
import { Header } from './Header';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Screen } from './Screen';
import { EmptyState } from './States';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

export interface CataloguePickerProps extends FieldProps {
  catalogue: Catalogue;
  /** Offers the search text itself when the catalogue does not have it. */
  allowsOther?: boolean;
  /** Offers "Any", whose value is null. */
  allowsAny?: boolean;
  value: string | null;
  onChange: (value: string | null) => void;
}

interface Option {
  value: string | null;
  label: string;
}

function OptionList({
  catalogue,
  allowsOther,
  allowsAny,
  value,
  onChange,
}: CataloguePickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const options: Option[] = catalogue
    .searchEntries(query)
    .map(({ id }) => ({ value: id, label: formatName(t, catalogue, id) }));
  if (allowsAny && query === '') options.unshift({ value: null, label: t('common.any') });
  if (allowsOther && query !== '' && !catalogue.findEntry(query)) {
    options.push({ value: query, label: t('picker.useOther', { text: query }) });
  }

  return (
    <>
      <Column style={styles.search}>
        <TextField
          label={t('picker.search')}
          hint={allowsOther ? t('picker.otherHint') : undefined}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={LIMITS.maxTextLength}
          autoCorrect={false}
        />
      </Column>
      <FlatList
        data={options}
        keyExtractor={(option) => option.label}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('picker.noResults')} />}
        renderItem={({ item }) => (
          <Touchable onPress={() => onChange(item.value)} style={styles.option}>
            <Text variant="input">{item.label}</Text>
            {item.value === value && <Icon name="checkmark" color={colors.primary} />}
          </Touchable>
        )}
      />
    </>
  );
}

/** A field that opens a full-screen list, searchable in every language. */
export function CataloguePicker(props: CataloguePickerProps): ReactElement {
  const { catalogue, allowsAny, label, value, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const emptyText = allowsAny ? t('common.any') : t('picker.choose');
  const valueText = value === null ? emptyText : formatName(t, catalogue, value);

  function selectValue(selectedValue: string | null): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...props}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[getControlStyle(props), styles.trigger]}
      >
        <Text variant="input" color={value === null ? 'placeholder' : 'text'}>
          {valueText}
        </Text>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </Touchable>
      <Modal
        visible={isOpen}
        aria-label={label}
        onRequestClose={() => setIsOpen(false)}
        statusBarTranslucent
      >
        <AppFrame>
          <Screen header={<Header title={label} onBack={() => setIsOpen(false)} />}>
            <OptionList {...props} onChange={selectValue} />
          </Screen>
        </AppFrame>
      </Modal>
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: { justifyContent: 'space-between' },
  search: { padding: spacing.md, backgroundColor: colors.card },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.muted,
    backgroundColor: colors.card,
  },
});
