/** Where "Contact support" writes to. A publisher puts their own address here. */
export const SUPPORT_ADDRESS = 'support@pegline.example';
