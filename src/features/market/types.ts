import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "@/api/client";
import type { operations } from "@/api/generated/schema";

export type Listing = Schemas["ListingResponse"];
export type ListingSummary = Schemas["ListingSummaryResponse"];
export type ListingPages = InfiniteData<Schemas["Page_ListingSummaryResponse_"]>;
export type ListingBrand = Schemas["ListingBrandResponse"];
export type ListingSort = Schemas["ListingSort"];
export type ListingSearch = NonNullable<operations["list_listings"]["parameters"]["query"]>;
export type ListingRequest = Schemas["UpdateListingRequest"];
export type AccidentDeclaration = Schemas["AccidentDeclaration"];
