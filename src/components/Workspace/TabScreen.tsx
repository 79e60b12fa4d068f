import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useMembership } from '../../contexts/SessionContext';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { layout, spacing } from '../../styles';
import {
  AppText,
  Header,
  Icon,
  Row,
  Screen,
  Touchable,
  type ScreenProps,
} from '../common';
import { NotificationBell } from '../Notification/NotificationBell';
import { WorkspaceSheet } from './WorkspaceSheet';

/** The frame of a tab, with the workspace switcher, whose name `subtitle` replaces. Opened from More, the same screen gets Back instead. */
export function TabScreen(props: ScreenProps) {
  const { t } = useTranslation();
  const isTab = useNavigation().getState()?.type === 'tab';
  const workspaceName =
    useMembership()?.organisation.name ?? t('navigation.patientView');
  const switcher = useDisclosure();

  if (!isTab) {
    return <Screen {...props} />;
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Header>
        <Touchable
          aria-label={t('navigation.switchFrom', {
            title: props.title,
            name: workspaceName,
          })}
          style={styles.switcher}
          onPress={switcher.open}
        >
          <AppText variant="title" numberOfLines={1}>
            {props.title}
          </AppText>
          <Row style={styles.workspace}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={layout.shrink}
            >
              {props.subtitle ?? workspaceName}
            </AppText>
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </Row>
        </Touchable>
        {props.actions}
        <NotificationBell />
      </Header>
      <View style={layout.fill}>{props.children}</View>
      {switcher.isOpen && <WorkspaceSheet onClose={switcher.close} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1, paddingHorizontal: spacing.md },
  workspace: { gap: spacing.xs },
});
