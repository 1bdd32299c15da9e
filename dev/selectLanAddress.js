const LOOPBACK_ADDRESS = '127.0.0.1'
const LINK_LOCAL_PREFIX = '169.254.'

/** Container bridges, virtual machine adapters and VPN tunnels, as named on Linux, macOS and Windows. */
const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|virbr|veth|lxc|lxd|cni|podman|vmnet|vmware|vbox|virtualbox|u?tun|tap|ppp|wg|tailscale|zt|zerotier)|vpn/i

/** Windows names the VirtualBox host-only adapter "Ethernet 2", so only its MAC address identifies it. */
const VIRTUALBOX_MAC_PREFIX = '0a:00:27'

/** Private ranges, the most common in homes first, and then any other address. */
const ADDRESS_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./, /./]

/**
 * Returns the IPv4 address of this computer that a phone on the same network most likely reaches, or the loopback
 * address if there is no network.
 *
 * @param networkInterfaces The result of `os.networkInterfaces()`.
 */
export function selectLanAddress(networkInterfaces) {
  const candidates = Object.entries(networkInterfaces).flatMap(([name, entries]) =>
    entries
      .filter(
        ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith(LINK_LOCAL_PREFIX),
      )
      .map(({ address, mac }) => ({
        address,
        isVirtual: VIRTUAL_INTERFACE_NAME.test(name) || mac.startsWith(VIRTUALBOX_MAC_PREFIX),
        rangeRank: ADDRESS_PATTERNS.findIndex(pattern => pattern.test(address)),
      })),
  )
  candidates.sort((first, second) => first.isVirtual - second.isVirtual || first.rangeRank - second.rangeRank)
  return candidates[0]?.address ?? LOOPBACK_ADDRESS
}
