import { getRandomValues, randomUUID } from 'expo-crypto'

// Hermes has no global crypto object, and @tanstack/db throws without one.
globalThis.crypto ??= { getRandomValues, randomUUID } as Crypto
