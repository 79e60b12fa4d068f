export interface NotificationDefinition {}
