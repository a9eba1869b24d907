export interface Notifier {}
