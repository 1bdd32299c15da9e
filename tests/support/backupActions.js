/** Exports a backup, and returns the bytes that reached the share sheet. */
export async function exportBackupBytes({ backupStore, services }) {
  await backupStore.exportBackup()
  return services.sharing.sharedFiles.at(-1).bytes
}

export async function openBackupBytes({ backupStore, services }, bytes) {
  services.documentPicker.setNextFile({ name: 'backup.zip', bytes })
  await backupStore.openBackup()
}

export async function restoreBackupBytes(appStore, bytes) {
  await openBackupBytes(appStore, bytes)
  await appStore.backupStore.restoreBackup()
}
