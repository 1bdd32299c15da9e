import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext.js'

/** Reads `text` aloud when it appears or changes. A falsy `text` stops the speech. */
export function useSpeech(text) {
  const { speech } = useServices()

  useEffect(() => {
    if (!text) return
    speech.speakText(text)
    return () => {
      speech.stopSpeech()
    }
  }, [text, speech])
}
