import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const sessionStorage: StateStorage = { getItem, setItem, removeItem: deleteItemAsync };
