import { DenseRow } from '../../../components/common';
import type { ConsentTemplate } from '../../../services/api/generated';

interface ConsentTemplateRowProps {
  template: ConsentTemplate;
  onPress(): void;
}

export function ConsentTemplateRow({
  template: { title, text },
  onPress,
}: ConsentTemplateRowProps) {
  const [firstParagraph] = text.split('\n');
  return (
    <DenseRow
      icon="document-text-outline"
      title={title}
      subtitle={firstParagraph}
      onPress={onPress}
    />
  );
}
