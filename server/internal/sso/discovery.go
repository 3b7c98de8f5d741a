package sso

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
)

const discoveryLifetime = time.Hour

type discovery struct {
	provider  *oidc.Provider
	expiresAt time.Time
}

// discoveryCache keeps anonymous requests to the sign-in page from each reaching the provider.
type discoveryCache struct {
	mutex    sync.Mutex
	byIssuer map[string]discovery
}

func (c *discoveryCache) getDiscovery(issuer string) discovery {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.byIssuer[issuer]
}

func (c *discoveryCache) setDiscovery(issuer string, value discovery) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.byIssuer[issuer] = value
}

// discoverProvider holds no lock during the request, so one firm's slow provider delays no other firm.
func (s *Service) discoverProvider(ctx context.Context, issuer string) (*oidc.Provider, error) {
	now := s.clock.Now()
	if cached := s.discoveries.getDiscovery(issuer); now.Before(cached.expiresAt) {
		return cached.provider, nil
	}
	provider, err := oidc.NewProvider(oidc.ClientContext(ctx, s.httpClient), issuer)
	if err != nil {
		return nil, fmt.Errorf("%w: discover issuer %s: %w", ErrProviderUnavailable, issuer, err)
	}
	s.discoveries.setDiscovery(issuer, discovery{provider: provider, expiresAt: now.Add(discoveryLifetime)})
	return provider, nil
}
