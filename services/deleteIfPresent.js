/** Deletes a File or a Directory of expo-file-system, whose own `delete` throws on a missing one. */
export function deleteIfPresent(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}
