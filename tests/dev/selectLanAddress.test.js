import { selectLanAddress } from '../../dev/selectLanAddress.js'

const buildInterface = (address, overrides) => [
  { address, family: 'IPv4', internal: false, mac: '3c:22:fb:00:00:01', ...overrides },
]
const LOOPBACK_INTERFACE = buildInterface('127.0.0.1', { internal: true })

describe('selectLanAddress', () => {
  test.each([
    ['loopback', { lo: LOOPBACK_INTERFACE }],
    ['IPv6', { eth0: buildInterface('fd00::2', { family: 'IPv6' }) }],
    ['a link-local address', { eth0: buildInterface('169.254.10.2') }],
    ['a public address', { eth0: buildInterface('203.0.113.5') }],
    ['a Docker bridge', { 'br-1f2e': buildInterface('192.168.16.1') }],
    ['a VPN tunnel', { utun3: buildInterface('10.8.0.2') }],
    ['the WSL adapter', { 'vEthernet (WSL)': buildInterface('192.168.176.1') }],
    ['the VirtualBox adapter', { 'Ethernet 2': buildInterface('192.168.56.1', { mac: '0a:00:27:00:00:0b' }) }],
  ])('prefers Wi-Fi to %s', (_, otherInterfaces) => {
    expect(selectLanAddress({ ...otherInterfaces, 'Wi-Fi': buildInterface('10.0.0.23') })).toBe('10.0.0.23')
  })

  test('prefers 192.168.0.0/16 to the other private ranges', () => {
    const interfaces = { eth0: buildInterface('172.20.0.4'), wlan0: buildInterface('192.168.1.23') }

    expect(selectLanAddress(interfaces)).toBe('192.168.1.23')
  })

  test('uses an address outside the private ranges when there is no other', () => {
    expect(selectLanAddress({ lo: LOOPBACK_INTERFACE, eth0: buildInterface('203.0.113.5') })).toBe('203.0.113.5')
  })

  test('falls back to loopback without a network', () => {
    expect(selectLanAddress({ lo: LOOPBACK_INTERFACE })).toBe('127.0.0.1')
  })
})
