import { PlaylistStore } from '../../../app/store/PlaylistStore.js'
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js'

let services
let playlistStore

beforeEach(() => {
  services = createFakeServices()
  playlistStore = new PlaylistStore({ services })
})

test('loadPlaylists adds sessionId to each playlist', async () => {
  await playlistStore.loadPlaylists('calm', 's1')

  expect(playlistStore.playlists.map(playlist => playlist.sessionId)).toEqual(['s1', 's1', 's1'])
})

test('loadPlaylists sets status to failed when the request rejects', async () => {
  jest.spyOn(services.backendClient, 'getPlaylists').mockRejectedValue(new Error('Request failed'))

  await playlistStore.loadPlaylists('calm', null)

  expect(playlistStore.status).toBe('failed')
})

test('loadPlaylists ignores the late response of a replaced request', async () => {
  let resolveFirstResponse
  const firstResponse = new Promise(resolve => (resolveFirstResponse = resolve))
  jest.spyOn(services.backendClient, 'getPlaylists').mockReturnValueOnce(firstResponse)
  const firstLoad = playlistStore.loadPlaylists('sad', null)
  await playlistStore.loadPlaylists('happy', null)

  resolveFirstResponse([{ name: 'Sad Songs' }])
  await firstLoad

  expect(playlistStore.playlists[0].name).toBe('Playlist 1 for happy')
})

test('openPlaylist reports a link that no app opens', async () => {
  const playlist = { name: 'Sad Songs', openUrl: 'https://example.com/playlist/sad' }
  jest.spyOn(services.links, 'openUrl').mockRejectedValue(new Error('No app can open the URL'))

  await playlistStore.openPlaylist(playlist)

  expect(playlistStore.unopenedPlaylist).toBe(playlist)
})
