export { useMicrophoneMissing, usePermission, usePermissionStore, watchPermission } from './store'
export { type PermissionAdvice, usePermissionAdvice } from './use-permission-advice'
