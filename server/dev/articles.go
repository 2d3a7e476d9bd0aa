package main

import (
	"net/netip"

	"pagelark/server/internal/article"
)

// isPublicOrLoopbackAddress lets browser tests import the pages that they serve themselves.
func isPublicOrLoopbackAddress(address netip.Addr) bool {
	return address.IsLoopback() || article.IsPublicAddress(address)
}
