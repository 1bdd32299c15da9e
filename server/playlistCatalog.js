const SPOTIFY_PLAYLISTS_BY_MOOD = {
  angry: [
    { name: 'Kickass Metal', externalId: '37i9dQZF1DWTcqUzwhNmKv' },
    { name: 'Walk Like A Badass', externalId: '37i9dQZF1DX1tyCD9QhIWF' },
    { name: 'Beast Mode', externalId: '37i9dQZF1DX76Wlfdnj7AP' },
  ],
  sad: [
    { name: 'Sad Songs', externalId: '37i9dQZF1DX7qK8ma5wgG1' },
    { name: 'Sad Indie', externalId: '37i9dQZF1DWVV27DiNWxkR' },
    { name: 'Mood Booster', externalId: '37i9dQZF1DX3rxVfibe1L0' },
  ],
  stressed: [
    { name: 'Stress Relief', externalId: '37i9dQZF1DWXe9gFZP0gtP' },
    { name: 'Peaceful Piano', externalId: '37i9dQZF1DX4sWSpwq3LiO' },
    { name: 'lofi beats', externalId: '37i9dQZF1DWWQRwui0ExPn' },
  ],
  tired: [
    { name: 'Jazz in the Background', externalId: '37i9dQZF1DWV7EzJMK2FUI' },
    { name: 'Chill Hits', externalId: '37i9dQZF1DX4WYpdgoIcn6' },
    { name: 'Your Favorite Coffeehouse', externalId: '37i9dQZF1DX6ziVCJnEm59' },
  ],
  calm: [
    { name: 'Peaceful Guitar', externalId: '37i9dQZF1DX0jgyAiPl8Af' },
    { name: 'Coffee Table Jazz', externalId: '37i9dQZF1DWVqfgj8NZEp1' },
    { name: 'Dinner with Friends', externalId: '37i9dQZF1DX4xuWVBs4FgJ' },
  ],
  happy: [
    { name: 'Happy Hits!', externalId: '37i9dQZF1DXdPec7aLTmlC' },
    { name: 'Mood Booster', externalId: '37i9dQZF1DX3rxVfibe1L0' },
    { name: 'Have a Great Day!', externalId: '37i9dQZF1DX7KNKjOK0o75' },
  ],
  elated: [
    { name: 'Dance Party', externalId: '37i9dQZF1DXaXB8fQg7xif' },
    { name: 'Confidence Boost', externalId: '37i9dQZF1DX4fpCWaHOned' },
    { name: 'Songs to Sing in the Shower', externalId: '37i9dQZF1DWSqmBTGDYngZ' },
  ],
  adventurous: [
    { name: 'Fresh Finds', externalId: '37i9dQZF1DWWjGdmeTyeJ6' },
    { name: 'Viva Latino', externalId: '37i9dQZF1DX10zKzsJ2jva' },
    { name: 'African Heat', externalId: '37i9dQZF1DWYkaDif7Ztbp' },
  ],
}

/** Returns the PlaylistSuggestion records for `mood`, without the `sessionId` that the app adds. */
export function getPlaylists(mood) {
  return SPOTIFY_PLAYLISTS_BY_MOOD[mood].map(({ name, externalId }) => ({
    name,
    externalId,
    openUrl: `https://open.spotify.com/playlist/${externalId}`,
    imageUrl: null,
  }))
}
