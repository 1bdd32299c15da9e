import { z } from 'zod'
import { moodSchema } from '../../domain/schemas/fields.js'
import { getPlaylists } from '../playlistCatalog.js'

const paramsSchema = z.object({ mood: moodSchema })

export async function registerPlaylistsRoute(server, { rateLimit }) {
  server.get('/v1/playlists/:mood', { config: { rateLimit }, schema: { params: paramsSchema } }, async request => ({
    playlists: getPlaylists(request.params.mood),
  }))
}
