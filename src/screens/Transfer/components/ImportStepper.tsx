import { useTranslation } from 'react-i18next';
import { Card, Stepper } from '../../../components/common';

const STEPS = ['file', 'check', 'import', 'done'] as const;

export function ImportStepper({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stepper
        labels={STEPS.map(name => t(`imports.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
    </Card>
  );
}
