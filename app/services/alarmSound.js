import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

const CHIME_SOURCE = require('../../assets/timer.wav')

let player

export const alarmSound = {
  /** Plays once, also with the iOS silent switch on. The user's music continues at a lower volume. */
  async playChime() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
    player ??= createAudioPlayer(CHIME_SOURCE)
    if (player.currentTime > 0) await player.seekTo(0)
    player.play()
  },
}
