package article

import (
	"net/netip"
	"slices"
)

// AddressPolicy reports whether the fetcher may connect to a resolved address.
type AddressPolicy func(netip.Addr) bool

// globalUnicastIPv6 is the only IPv6 range that IANA allocates for public hosts. It excludes NAT64 and unique local addresses.
var globalUnicastIPv6 = netip.MustParsePrefix("2000::/3")

// specialPurposePrefixes are the non-public ranges that netip has no predicate for.
var specialPurposePrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // This network.
	netip.MustParsePrefix("100.64.0.0/10"),   // Carrier-grade NAT.
	netip.MustParsePrefix("192.0.0.0/24"),    // IETF protocol assignments.
	netip.MustParsePrefix("192.0.2.0/24"),    // Documentation.
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays.
	netip.MustParsePrefix("198.18.0.0/15"),   // Benchmarking.
	netip.MustParsePrefix("198.51.100.0/24"), // Documentation.
	netip.MustParsePrefix("203.0.113.0/24"),  // Documentation.
	netip.MustParsePrefix("240.0.0.0/4"),     // Reserved.
	netip.MustParsePrefix("2001::/23"),       // IETF protocol assignments, including Teredo.
	netip.MustParsePrefix("2001:db8::/32"),   // Documentation.
	netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds any IPv4 address.
	netip.MustParsePrefix("3fff::/20"),       // Documentation.
}

// IsPublicAddress is the production AddressPolicy.
func IsPublicAddress(address netip.Addr) bool {
	address = address.Unmap().WithZone("")
	if !address.IsGlobalUnicast() || address.IsPrivate() || (address.Is6() && !globalUnicastIPv6.Contains(address)) {
		return false
	}
	return !slices.ContainsFunc(specialPurposePrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
