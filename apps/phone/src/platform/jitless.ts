// A phone has no content security policy, so ArkType may compile its checks.
export {};
