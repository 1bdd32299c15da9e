import { action, makeObservable, observable, observableRef, runInAction } from 'mobx'

/** The playlists of one open Vibe Tunes sheet. Nothing is stored, so each sheet has its own instance. */
export class PlaylistStore {
  /** 'loading', 'ready' or 'failed'. */
  status = 'loading'
  /** PlaylistSuggestion records. */
  playlists = []
  /** The playlist whose link no app could open, or `null`. */
  unopenedPlaylist = null

  #services
  #abortController = null

  constructor({ services }) {
    this.#services = services
    makeObservable(this, {
      status: observable,
      playlists: observableRef,
      unopenedPlaylist: observableRef,
      loadPlaylists: action,
      openPlaylist: action,
    })
  }

  /** Replaces any running request. `sessionId` is `null` for a recipe that came from no MoodSession. */
  async loadPlaylists(mood, sessionId) {
    this.cancelRequest()
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    this.status = 'loading'
    this.unopenedPlaylist = null

    const playlists = await this.#services.backendClient.getPlaylists(mood, { signal }).catch(() => [])
    if (signal.aborted) return
    runInAction(() => {
      this.playlists = playlists.map(playlist => ({ ...playlist, sessionId }))
      this.status = playlists.length > 0 ? 'ready' : 'failed'
    })
  }

  cancelRequest() {
    this.#abortController?.abort()
  }

  async openPlaylist(playlist) {
    this.unopenedPlaylist = null
    try {
      await this.#services.links.openUrl(playlist.openUrl)
    } catch {
      runInAction(() => (this.unopenedPlaylist = playlist))
    }
  }
}
