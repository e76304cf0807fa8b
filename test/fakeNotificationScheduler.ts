import type { NotificationScheduler, ReminderNotification } from "@/types/reminder";

export class FakeNotificationScheduler implements NotificationScheduler {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  pendingNotifications: ReminderNotification[] = [];
  deliveredNotifications: ReminderNotification[] = [];

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.permissionRequestCount++;
    return this.isPermissionGranted;
  }

  async replacePendingNotifications(notifications: ReminderNotification[]) {
    this.pendingNotifications = notifications;
  }

  async dismissDeliveredNotifications() {
    this.deliveredNotifications = [];
  }

  deliverNextNotification() {
    this.deliveredNotifications.push(...this.pendingNotifications.splice(0, 1));
  }
}
