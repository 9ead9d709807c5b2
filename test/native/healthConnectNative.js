const SDK_AVAILABLE = 3;

/** What the Android phone holds, and how its owner answers. */
export const androidPhone = {
  reset() {
    Object.assign(androidPhone, {
      sdkStatus: SDK_AVAILABLE,
      initialized: false,
      ownerAllows: true,
      answering: true,
      permissions: [],
      records: new Map(),
    });
  },
};

function requireClient() {
  if (!androidPhone.initialized) throw new Error('Health Connect client is not initialized');
}

function requireWriteAccess() {
  requireClient();
  if (androidPhone.permissions.length === 0) throw new Error('Caller lacks WRITE_NUTRITION');
  if (!androidPhone.answering) throw new Error('Binding died');
}

/** The calls that we use of the Health Connect library's Kotlin module. */
export const healthConnectNative = {
  getSdkStatus: async () => androidPhone.sdkStatus,

  async initialize() {
    if (androidPhone.sdkStatus !== SDK_AVAILABLE) throw new Error('Service not available');
    androidPhone.initialized = true;
    return true;
  },

  requestPermission: jest.fn(async (permissions) => {
    requireClient();
    androidPhone.permissions = androidPhone.ownerAllows ? permissions : [];
    return androidPhone.permissions;
  }),

  async getGrantedPermissions() {
    requireClient();
    return androidPhone.permissions;
  },

  async insertRecords(records) {
    requireWriteAccess();
    for (const record of records) {
      const { clientRecordId, clientRecordVersion } = record.metadata;
      const earlier = androidPhone.records.get(clientRecordId);
      if (!earlier || earlier.metadata.clientRecordVersion < clientRecordVersion) {
        androidPhone.records.set(clientRecordId, record);
      }
    }
  },

  async deleteRecordsByUuids(recordType, recordIds, clientRecordIds) {
    requireWriteAccess();
    for (const id of clientRecordIds) {
      if (androidPhone.records.get(id)?.recordType !== recordType) throw new Error('Invalid id');
      androidPhone.records.delete(id);
    }
  },
};
