/** The in-memory `keepAwake`, `speech` and `alarmSound` services. */
export function createFakeCookingServices() {
  const keepAwake = {
    isActive: false,
    preventSleep: () => (keepAwake.isActive = true),
    allowSleep: () => (keepAwake.isActive = false),
  }
  const speech = {
    currentText: null,
    speakText: text => (speech.currentText = text),
    stopSpeech: () => (speech.currentText = null),
  }
  const alarmSound = {
    playCount: 0,
    playChime: () => (alarmSound.playCount += 1),
  }
  return { keepAwake, speech, alarmSound }
}
