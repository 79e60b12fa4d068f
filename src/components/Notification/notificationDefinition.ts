import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { RootRoute } from '../../routes/types';
import type {
  NotificationCode,
  UserNotification,
} from '../../services/api/generated';
import type { IconName } from '../common';

export interface BannerActionsProps {
  /** Its `organisationId` may differ from the active organisation. */
  notification: UserNotification;
  /** Closes the banner and marks the notification as read. */
  onDone(): void;
}

/** The icon, messages and target screen of one notification code. */
export interface NotificationDefinition {
  icon: IconName;
  /** Takes no parameters, because system notifications show it on the lock screen. */
  titleKey: ParseKeys;
  /** Interpolates the notification's `params`, and `dateTime` when they hold `start` and `timeZone`. */
  bodyKey: ParseKeys;
  /** Returns further values for `bodyKey`, such as a formatted amount. */
  formatParams?(params: UserNotification['params']): Record<string, string>;
  getRoute(notification: UserNotification): RootRoute;
  /** A notification without an organisation opens in the patient view, unless this is set. */
  opensInAnyWorkspace?: boolean;
  /** Rendered under the text of the banner. */
  BannerActions?: ComponentType<BannerActionsProps>;
}

export type NotificationDefinitions = Partial<
  Record<NotificationCode, NotificationDefinition>
>;
