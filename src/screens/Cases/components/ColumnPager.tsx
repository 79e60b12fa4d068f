import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../contexts/DeviceContext';
import { layout } from '../../../styles';

interface ColumnPagerProps<Column> {
  columns: readonly Column[];
  selectedColumn: Column;
  renderColumn(column: Column): ReactNode;
  onSelect(column: NoInfer<Column>): void;
}

/** Shows each column as a page of the platform's pager. */
export function ColumnPager<Column extends string>({
  columns,
  selectedColumn,
  renderColumn,
  onSelect,
}: ColumnPagerProps<Column>) {
  const { Pager } = useDevice();
  return (
    <Pager
      selectedIndex={columns.indexOf(selectedColumn)}
      onSelect={index => onSelect(columns[index] ?? selectedColumn)}
    >
      {columns.map(column => (
        <View
          key={column}
          aria-hidden={column !== selectedColumn}
          style={layout.fill}
        >
          {renderColumn(column)}
        </View>
      ))}
    </Pager>
  );
}
