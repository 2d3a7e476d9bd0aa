package article

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsPublicAddress(t *testing.T) {
	for name, testCase := range map[string]struct {
		address  string
		expected bool
	}{
		"public IPv4":                  {"93.184.215.14", true},
		"public IPv6":                  {"2606:2800:21f:cb07::1", true},
		"public IPv4 mapped into IPv6": {"::ffff:93.184.215.14", true},
		"just below a private range":   {"172.15.255.255", true},
		"just above a private range":   {"172.32.0.0", true},
		"unspecified IPv4":             {"0.0.0.0", false},
		"this network":                 {"0.1.2.3", false},
		"loopback IPv4":                {"127.8.9.10", false},
		"private 10/8":                 {"10.0.0.1", false},
		"private 172.16/12":            {"172.31.255.255", false},
		"private 192.168/16":           {"192.168.1.1", false},
		"link-local IPv4":              {"169.254.10.20", false},
		"carrier-grade NAT":            {"100.64.0.1", false},
		"protocol assignments":         {"192.0.0.8", false},
		"benchmarking":                 {"198.19.0.1", false},
		"documentation IPv4":           {"203.0.113.5", false},
		"multicast IPv4":               {"224.0.0.1", false},
		"reserved":                     {"240.0.0.1", false},
		"broadcast":                    {"255.255.255.255", false},
		"unspecified IPv6":             {"::", false},
		"loopback IPv6":                {"::1", false},
		"loopback mapped into IPv6":    {"::ffff:127.0.0.1", false},
		"IPv4-compatible IPv6":         {"::10.0.0.1", false},
		"unique local":                 {"fd12::1", false},
		"link-local IPv6 with a zone":  {"fe80::1%eth0", false},
		"site-local":                   {"fec0::1", false},
		"multicast IPv6":               {"ff02::1", false},
		"NAT64":                        {"64:ff9b::a00:1", false},
		"6to4":                         {"2002:a00:1::", false},
		"6to4 with a zone":             {"2002:a00:1::%eth0", false},
		"Teredo":                       {"2001::a00:1", false},
		"documentation IPv6":           {"2001:db8::1", false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, IsPublicAddress(netip.MustParseAddr(testCase.address)))
		})
	}
}
