import { useLocale } from '../../hooks/useLocale';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps) {
  const { t } = useLocale();
  return (
    <TextField
      label={label}
      isLabelHidden
      icon="search"
      enterKeyHint="search"
      value={query}
      onChangeText={onChangeQuery}
      trailing={
        query !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            color="textMuted"
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
