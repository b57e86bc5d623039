import { ListRow } from '../../../components/ListRow';

/** One of a sheet's mutually exclusive choices. */
export function OptionRow({ title, subtitle, isSelected, ...rowProps }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isSelected={isSelected}
      accessibilityRole="radio"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      aria-selected={undefined}
      {...rowProps}
    />
  );
}
