/**
 * An in-memory notifications service that delivers by `Date.now()`. `permissionStatus` is the current permission, and
 * `permissionResponse` is what the user answers in the system's dialog.
 */
export function createFakeNotifications() {
  const requestsById = new Map()
  let deliveredRequests = []
  let tapListener = null
  let launchTapData = null

  function deliverDueRequests() {
    for (const request of requestsById.values()) {
      if (Date.parse(request.deliverAt) > Date.now()) continue
      requestsById.delete(request.id)
      if (notifications.permissionStatus === 'granted') deliveredRequests.push(request)
    }
  }

  const notifications = {
    permissionStatus: 'granted',
    permissionResponse: 'granted',
    exactAlarmSettingsOpenCount: 0,
    getScheduledRequests() {
      deliverDueRequests()
      return [...requestsById.values()]
    },
    getDeliveredRequests() {
      deliverDueRequests()
      return deliveredRequests
    },
    /** Without a listener, this is the tap that launches the app. */
    tapNotification({ data }) {
      if (tapListener) tapListener(data)
      else launchTapData = data
    },

    hasExactAlarmSetting: false,
    isExactAlarmDeniedByDefault: false,
    getPermissionStatus: async () => notifications.permissionStatus,
    requestPermission: async () => (notifications.permissionStatus = notifications.permissionResponse),
    openExactAlarmSettings: async () => (notifications.exactAlarmSettingsOpenCount += 1),
    getScheduledIds: async () => notifications.getScheduledRequests().map(request => request.id),
    scheduleNotification: async request => requestsById.set(request.id, request),
    cancelNotification: async id => requestsById.delete(id),
    dismissDeliveredNotifications() {
      deliverDueRequests()
      deliveredRequests = []
    },
    watchTaps(listener) {
      tapListener = listener
      if (launchTapData) listener(launchTapData)
      launchTapData = null
      return () => (tapListener = null)
    },
  }
  return notifications
}
