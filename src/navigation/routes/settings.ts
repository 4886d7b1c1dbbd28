export type SettingsRoute = { name: 'senderProfile' };
