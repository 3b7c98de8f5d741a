package ratelimit

import "net/netip"

const ipv6SubnetBits = 64

// FormatAddressKey returns the key for a client IP address. IPv6 addresses are grouped by subnet,
// because one client can use any address in it.
func FormatAddressKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	address = address.Unmap()
	if address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
}
