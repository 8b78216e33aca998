import {readFileSync} from 'node:fs';

const BILLING_EXPORT_PATTERNS = {
  'ios/Yohashira/StoreBilling.swift': /@objc func (\w+)/g,
  'ios/Yohashira/StoreBillingBridge.m': /RCT_EXTERN_METHOD\((\w+)/g,
  'android/app/src/main/java/jp/yohashira/app/StoreBillingModule.kt':
    /@ReactMethod\s+fun (\w+)/g,
};

function listMethodNames(path, pattern) {
  return Array.from(
    readFileSync(path, 'utf8').matchAll(pattern),
    match => match[1],
  );
}

export function findBillingExportErrors() {
  const calledNames = listMethodNames(
    'src/api/Billing.js',
    /nativeModule\.(\w+)\(/g,
  );
  return Object.entries(BILLING_EXPORT_PATTERNS).flatMap(([path, pattern]) => {
    const exportedNames = listMethodNames(path, pattern);
    return calledNames
      .filter(name => !exportedNames.includes(name))
      .map(name => `${path}: does not export ${name}`);
  });
}
