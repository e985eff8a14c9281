import AsyncStorage from '@react-native-async-storage/async-storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_DATABASE_BYTES = 6 * 1024 * 1024;

function countBytes(text: string | null): number {
  return new TextEncoder().encode(text ?? '').length;
}

export async function countStoredBytes(excludedKeys: string[] = []): Promise<number> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !excludedKeys.includes(key));
  const rows = await AsyncStorage.multiGet(keys);
  return rows.reduce((total, [key, value]) => total + countBytes(key + value), 0);
}

/** Makes the AsyncStorage mock refuse a row or a total that Android's would not hold. */
export function enforceAndroidStorageLimits(): void {
  const multiSet = jest.mocked(AsyncStorage.multiSet);
  const writeRows = multiSet.getMockImplementation();
  multiSet.mockImplementation(async (rows) => {
    const rowSizes = rows.map(([key, value]) => countBytes(key + value));
    if (rowSizes.some((size) => size > MAX_ROW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    const otherBytes = await countStoredBytes(rows.map(([key]) => key));
    if (rowSizes.reduce((total, size) => total + size, otherBytes) > MAX_DATABASE_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    await writeRows?.(rows);
  });
}
