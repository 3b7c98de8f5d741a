package sso

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/base64"
)

const keyLength = 32

// encrypter applies AES-256-GCM with a key that is derived from the token secret for one purpose.
type encrypter struct {
	tokenSecret []byte
	purpose     string
}

func (e encrypter) encryptBytes(plaintext []byte) (string, error) {
	aead, err := e.newAEAD()
	if err != nil {
		return "", err
	}
	return base64.RawURLEncoding.EncodeToString(aead.Seal(nil, nil, plaintext, nil)), nil
}

func (e encrypter) decryptBytes(encoded string) ([]byte, error) {
	aead, err := e.newAEAD()
	if err != nil {
		return nil, err
	}
	ciphertext, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	return aead.Open(nil, nil, ciphertext, nil)
}

func (e encrypter) newAEAD() (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, e.tokenSecret, nil, e.purpose, keyLength)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}
