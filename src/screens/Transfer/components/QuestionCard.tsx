import { AppText, Card, Divider, ListRow } from '../../../components/common';
import type { ImportOptions } from '../../../services/api/generated';
import { getToneStyle } from '../../../styles';
import type { Setting } from './settings';

interface QuestionCardProps {
  setting: Setting;
  onChange(changes: ImportOptions): unknown;
}

export function QuestionCard({ setting, onChange }: QuestionCardProps) {
  return (
    <Card style={getToneStyle('warning')}>
      <AppText role="heading" variant="heading">
        {setting.question}
      </AppText>
      <Divider />
      {setting.options.map(({ value, label, description, changes }) => (
        <ListRow
          key={value}
          title={label}
          subtitle={description}
          hasChevron
          onPress={() => onChange(changes)}
        />
      ))}
    </Card>
  );
}
