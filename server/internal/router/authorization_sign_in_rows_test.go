package router_test

import (
	"net/http"
	"net/url"
	"testing"

	"tenths/server/internal/testoidc"
	"tenths/server/internal/testserver"
)

var signInRows = []matrixRow{
	{"GET /auth/reset-password", publicPolicy, func(_ *testing.T, s session) testserver.Request {
		return testserver.Request{Path: testserver.BuildResetRequest(s.Firm.ID, "").Path}
	}, http.StatusOK},
	{"POST /auth/reset-password", publicPolicy, func(_ *testing.T, s session) testserver.Request {
		return testserver.BuildResetRequest(s.Firm.ID, s.User.Email)
	}, http.StatusOK},
	{"GET /console/reset-password", publicPolicy, buildGet("/console/reset-password"), http.StatusOK},
	{"POST /console/reset-password", publicPolicy, func(t *testing.T, s session) testserver.Request {
		return buildPost("/console/reset-password", url.Values{"firm": {s.Firm.ID}, "email": {s.User.Email}})(t, s)
	}, http.StatusOK},
	{"GET /auth/sso", publicPolicy, func(t *testing.T, s session) testserver.Request {
		s.server.StartProvider(t, s.Firm.ID)
		return testserver.Request{Path: testserver.BuildSSOPath(s.Firm.ID)}
	}, http.StatusSeeOther},
	{"GET /console/sso", publicPolicy, buildGet("/console/sso"), http.StatusOK},
	{"POST /console/sso", publicPolicy, func(t *testing.T, s session) testserver.Request {
		s.server.StartProvider(t, s.Firm.ID)
		return buildPost("/console/sso", url.Values{"firm": {s.Firm.ID}})(t, s)
	}, http.StatusSeeOther},
	// The callback's credential is its attempt. The tests of package sso cover each refusal.
	{"GET /auth/sso/callback/:firm", publicPolicy, func(t *testing.T, s session) testserver.Request {
		provider := s.server.StartProvider(t, s.Firm.ID)
		redirect := s.server.SendRequest(t, testserver.Request{Path: testserver.BuildSSOPath(s.Firm.ID)})
		return testserver.BuildSSOCallback(t, provider, redirect, testoidc.Claims{"sub": "1", "email": s.User.Email, "email_verified": true})
	}, http.StatusSeeOther},
}
