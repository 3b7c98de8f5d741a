package main

import (
	"context"
	"io"
	"os"
	"path/filepath"
)

// The path is relative to server/, where `npm run dev` starts this command.
const defaultDataDirectory = "../.dev-data"

// directoryStore stands in for S3, with one file for each object.
type directoryStore struct {
	directory string
}

func (s directoryStore) PutObject(_ context.Context, key, _ string, body io.Reader, _ int64) error {
	content, err := io.ReadAll(body)
	if err != nil {
		return err
	}
	path := filepath.Join(s.directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

func (s directoryStore) OpenObject(_ context.Context, key string) (io.ReadCloser, error) {
	return os.Open(filepath.Join(s.directory, key))
}

func (s directoryStore) DeleteObject(_ context.Context, key string) error {
	return os.RemoveAll(filepath.Join(s.directory, key))
}
