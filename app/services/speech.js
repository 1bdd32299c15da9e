import { speak, stop } from 'expo-speech'

export const speech = {
  // With an audio session of its own, iOS lowers the user's music during speech and restores it afterwards.
  speakText: text => speak(text, { language: 'en', useApplicationAudioSession: false }),
  stopSpeech: () => stop(),
}
