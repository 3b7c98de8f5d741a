package main

import (
	"net"
	"net/url"
	"slices"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"tenths/server/internal/signin"
)

// isDevRedirect allows the installed app, and Expo Go or a browser served from this machine.
func isDevRedirect(redirectURI string) bool {
	if signin.IsAppRedirect(redirectURI) {
		return true
	}
	parsed, err := url.Parse(redirectURI)
	if err != nil || !isLocalHost(parsed.Hostname()) {
		return false
	}
	return redirectURI == "exp://"+parsed.Host+"/--/auth/callback" || redirectURI == "http://"+parsed.Host+"/auth/callback"
}

// allowLocalOrigins is CORS middleware for the browser preview.
func allowLocalOrigins() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AddAllowHeaders("Authorization")
	config.AllowOriginFunc = func(origin string) bool {
		parsed, err := url.Parse(origin)
		return err == nil && isLocalHost(parsed.Hostname())
	}
	return cors.New(config)
}

// isLocalHost reads the interfaces on every call, because a laptop's address changes with its network.
func isLocalHost(host string) bool {
	if host == "localhost" {
		return true
	}
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return false
	}
	return slices.ContainsFunc(addresses, func(address net.Addr) bool {
		network, ok := address.(*net.IPNet)
		return ok && network.IP.Equal(net.ParseIP(host))
	})
}
