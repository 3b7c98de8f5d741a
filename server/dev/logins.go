package main

import _ "embed"

// loginsJSON holds the test logins, which the Playwright and Node tests also read.
//
//go:embed logins.json
var loginsJSON []byte
