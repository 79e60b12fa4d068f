import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary">
      {title}
    </AppText>
  );
}
