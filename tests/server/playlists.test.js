import { MOODS } from '../../domain/enums.js'
import { startTestBackend } from '../support/backendHelpers.js'

describe('GET /v1/playlists/:mood', () => {
  test.each(MOODS)('returns 3 Spotify playlists for %s', async mood => {
    const backend = await startTestBackend()

    const { body } = await backend.sendRequest(`/v1/playlists/${mood}`)

    expect(body.playlists).toHaveLength(3)
    for (const playlist of body.playlists) {
      expect(playlist).toEqual({
        name: expect.any(String),
        externalId: expect.stringMatching(/^\w{22}$/),
        openUrl: `https://open.spotify.com/playlist/${playlist.externalId}`,
        imageUrl: null,
      })
    }
  })

  test('responds 400 naming an unknown mood', async () => {
    const backend = await startTestBackend()

    const response = await backend.sendRequest('/v1/playlists/hungry')

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('mood') } })
  })
})
