package sso

import (
	"context"
	"errors"
	"fmt"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
)

// client is this server as the relying party of one firm's provider.
type client struct {
	issuer   string
	oauth    oauth2.Config
	verifier *oidc.IDTokenVerifier
}

type identityClaims struct {
	Subject string `json:"sub"`
	Email   string `json:"email"`
	// Some providers encode these booleans as strings.
	EmailVerified any `json:"email_verified"`
	// Microsoft Entra ID sends this optional claim instead of email_verified.
	DomainOwnerVerified any `json:"xms_edov"`
}

func (c identityClaims) hasVerifiedEmail() bool {
	return c.Email != "" && (fmt.Sprint(c.EmailVerified) == "true" || fmt.Sprint(c.DomainOwnerVerified) == "true")
}

func (s *Service) loadClient(ctx context.Context, firmID string) (*client, error) {
	stored, err := loadProvider(s.db.WithContext(ctx), firmID)
	if err != nil {
		return nil, err
	}
	clientSecret, err := s.secrets.decryptBytes(stored.EncryptedClientSecret)
	if err != nil {
		return nil, fmt.Errorf("%w: client secret of firm %s was stored under another TOKEN_SECRET, run `tenths set-sso` again: %w",
			ErrProviderUnavailable, firmID, err)
	}
	provider, err := s.discoverProvider(ctx, stored.Issuer)
	if err != nil {
		return nil, err
	}
	return &client{
		issuer: stored.Issuer,
		oauth: oauth2.Config{
			ClientID:     stored.ClientID,
			ClientSecret: string(clientSecret),
			Endpoint:     provider.Endpoint(),
			RedirectURL:  BuildRedirectURI(s.publicURL, firmID),
			Scopes:       []string{oidc.ScopeOpenID, "email"},
		},
		verifier: provider.Verifier(&oidc.Config{ClientID: stored.ClientID, Now: s.clock.Now}),
	}, nil
}

// exchangeCode returns the claims of a verified ID token that was issued for attempt.
func (c *client) exchangeCode(ctx context.Context, code string, attempt Attempt) (identityClaims, error) {
	token, err := c.oauth.Exchange(ctx, code, oauth2.VerifierOption(attempt.CodeVerifier))
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		// The description is dropped, because it can quote the code or the client secret.
		return identityClaims{}, fmt.Errorf("token endpoint returned status %d and error %q", refusal.Response.StatusCode, refusal.ErrorCode)
	}
	if err != nil {
		return identityClaims{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := c.verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return identityClaims{}, fmt.Errorf("verify ID token: %w", err)
	}
	if idToken.Nonce != attempt.Nonce || idToken.Subject == "" {
		return identityClaims{}, errors.New("ID token has the nonce of another attempt, or no subject")
	}
	var claims identityClaims
	if err := idToken.Claims(&claims); err != nil {
		return identityClaims{}, fmt.Errorf("decode ID token claims: %w", err)
	}
	return claims, nil
}
