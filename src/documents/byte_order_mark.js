export const BYTE_ORDER_MARK = '\uFEFF';
