import { z } from 'zod';

// zod compiles parsers with `new Function`, which the content security policy forbids.
z.config({ jitless: true });
