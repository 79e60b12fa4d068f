import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../styles';
import { AppText } from './AppText';
import { Header } from './Header';
import { IconButton } from './IconButton';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** A screen of the root stack: a header with Back, above content that stays clear of the keyboard. */
export function Screen({ title, subtitle, actions, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Header>
        {canGoBack && (
          <IconButton
            icon="arrow-back"
            color="text"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <View
          style={[
            layout.fill,
            !canGoBack && styles.startInset,
            !actions && styles.endInset,
          ]}
        >
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </Header>
      <View style={layout.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  startInset: { paddingStart: spacing.md },
  endInset: { paddingEnd: spacing.md },
});
