import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ANALYZING_MESSAGES, getScanFailureMessages } from '../../messages/pantryScan.js'
import { ProductCredit } from './ProductCredit.js'
import { ScanPanel } from './ScanPanel.js'
import { ScanReviewPanel } from './ScanReviewPanel.js'
import { ShutterBar } from './ShutterBar.js'

/** The lower part of the scanner, for the status of the current scan. */
export const ScanControls = observer(function ScanControls({ isCameraReady, onCapture, onDone }) {
  const { pantryScanStore } = useAppStore()
  const { mode, scan, canRetry } = pantryScanStore
  const resetScan = () => pantryScanStore.resetScan()
  const manualEntryAction = { label: 'Type it in', onPress: () => pantryScanStore.startManualEntry() }

  function confirmReview() {
    pantryScanStore.confirmReview()
    if (!pantryScanStore.isAwaitingBarcode) onDone()
  }

  if (scan.status === 'reviewing') {
    return <ScanReviewPanel review={scan.review} onConfirm={confirmReview} onDiscard={resetScan} />
  }
  if (scan.status === 'analyzing') {
    return (
      <ScanPanel
        {...ANALYZING_MESSAGES[mode]}
        secondaryAction={{ label: 'Cancel', onPress: resetScan }}
        primaryAction={{ ...manualEntryAction, variant: 'secondary' }}
      />
    )
  }
  if (scan.status === 'failed') {
    const messages = getScanFailureMessages(scan.failureCode)
    if (!canRetry) return <ScanPanel {...messages} primaryAction={manualEntryAction} />
    const retryAction = { label: messages.retryLabel ?? 'Try again', onPress: () => pantryScanStore.retryScan() }
    return <ScanPanel {...messages} secondaryAction={manualEntryAction} primaryAction={retryAction} />
  }
  if (mode === 'barcode') {
    return (
      <ScanPanel title='Line up a barcode' description='It scans by itself.' secondaryAction={manualEntryAction}>
        <ProductCredit />
      </ScanPanel>
    )
  }
  return <ShutterBar isCameraReady={isCameraReady} onCapture={onCapture} onManualEntry={manualEntryAction.onPress} />
})
