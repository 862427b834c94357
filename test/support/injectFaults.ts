export type OperationKind = 'read' | 'write' | 'deletion';

interface Fault {
  kind: OperationKind;
  /** The number of operations of `kind` that succeed first. */
  index: number;
  /** Every later operation fails too, so no cleanup runs, as when the system kills the app. */
  isFatal?: boolean;
}

/** Wraps the storage of `baseServices`, which stays free of faults for a test's own reads. */
export function injectFaults(baseServices) {
  const { database, imageStorage, exportFiles } = baseServices;
  let fault: Fault | null = null;
  let operationCounts = { read: 0, write: 0, deletion: 0 };
  let failedOperation: string | null = null;

  function throwIfFaulty(kind: OperationKind, name: string) {
    const isAfterFatalFault = fault?.isFatal && failedOperation !== null;
    const index = operationCounts[kind]++;
    const isTargeted = kind === fault?.kind && index === fault.index;
    if (!isTargeted && !isAfterFatalFault) return;
    failedOperation ??= name;
    throw new Error(`Injected fault in ${name}.`);
  }

  function wrapMethods(owner, kindsByMethodName: Record<string, OperationKind>) {
    const wrappedEntries = Object.entries(kindsByMethodName).map(([name, kind]) => [
      name,
      async (...parameters) => {
        throwIfFaulty(kind, name);
        return owner[name](...parameters);
      },
    ]);
    return { ...owner, ...Object.fromEntries(wrappedEntries) };
  }

  const services = {
    ...baseServices,
    database: {
      ...wrapMethods(database, { runQuery: 'read', reset: 'write' }),
      // The fault follows the statements, so that they have to be rolled back.
      runInTransaction: (operation) =>
        database.runInTransaction(async (repositories) => {
          const result = await operation(repositories);
          throwIfFaulty('write', 'runInTransaction');
          return result;
        }),
    },
    imageStorage: wrapMethods(imageStorage, {
      listFileNames: 'read',
      readFile: 'read',
      writeFile: 'write',
      deleteAll: 'write',
      deleteFile: 'deletion',
    }),
    exportFiles: {
      ...exportFiles,
      async createFile(fileName: string) {
        throwIfFaulty('write', 'createFile');
        return wrapMethods(await exportFiles.createFile(fileName), { finish: 'write' });
      },
    },
  };

  return {
    services,
    /** Returns the name of the operation that failed since `setFault`, or null. */
    getFailedOperation: () => failedOperation,
    getOperationCounts: () => ({ ...operationCounts }),
    setFault(nextFault: Fault | null) {
      fault = nextFault;
      operationCounts = { read: 0, write: 0, deletion: 0 };
      failedOperation = null;
    },
  };
}
