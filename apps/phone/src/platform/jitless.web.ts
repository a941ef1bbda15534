import { configure } from 'arktype/config';

// The content security policy forbids the code that ArkType would compile.
configure({ jitless: true });
