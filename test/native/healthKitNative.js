const SHARING_DENIED = 1;
const SHARING_AUTHORIZED = 2;

/** What the iPhone holds, and how its owner answers. */
export const iPhone = {
  reset() {
    Object.assign(iPhone, {
      hasHealth: true,
      ownerAllows: () => true,
      allowedTypes: [],
      samples: [],
    });
  },
};

function requireAllowed(type) {
  if (!iPhone.allowedTypes.includes(type)) {
    throw new Error('Error Domain=com.apple.healthkit Code=4 "Not authorized"');
  }
}

/** The calls that we use of the HealthKit library's Swift modules. */
export const healthKitNative = {
  isHealthDataAvailable: () => iPhone.hasHealth,

  authorizationStatusFor: (type) =>
    iPhone.allowedTypes.includes(type) ? SHARING_AUTHORIZED : SHARING_DENIED,

  requestAuthorization: jest.fn(async ({ toShare }) => {
    iPhone.allowedTypes = toShare.filter(iPhone.ownerAllows);
    return true;
  }),

  saveQuantitySample: jest.fn(async (type, unit, value, start, end, metadata) => {
    requireAllowed(type);
    const sample = { type, unit, value, start, end, metadata };
    iPhone.samples.push(sample);
    return sample;
  }),

  deleteObjects: jest.fn(async (type, { metadata: { withMetadataKey, value } }) => {
    requireAllowed(type);
    const before = iPhone.samples.length;
    iPhone.samples = iPhone.samples.filter(
      (sample) => sample.type !== type || sample.metadata[withMetadataKey] !== value,
    );
    return before - iPhone.samples.length;
  }),
};

/** react-native-nitro-modules. The library binds every native call as it loads, used or not. */
export const nitroModules = {
  NitroModules: {
    createHybridObject: () =>
      new Proxy(healthKitNative, { get: (calls, name) => calls[name] ?? jest.fn() }),
  },
};
