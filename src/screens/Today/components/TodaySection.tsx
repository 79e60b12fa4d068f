import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListCard,
  SectionTitle,
  type ButtonProps,
} from '../../../components/common';
import { joinDetails } from '../../../utils/text';

interface TodaySectionProps {
  title: string;
  count?: number;
  action?: ButtonProps | false;
  children: ReactNode;
}

export function TodaySection({
  title,
  count,
  action,
  children,
}: TodaySectionProps) {
  return (
    <View style={styles.section}>
      <SectionTitle
        title={joinDetails(title, count?.toString())}
        action={action}
      />
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
