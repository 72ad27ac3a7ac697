import { listChangedSiteFields, siteInputSchema, type Site, type SiteInput } from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';

import { saveSite, SiteConflictError, type SiteDraft } from '@/core/models/Site/Site';
import { useServices } from '@/core/services/ServicesContext';
import { USER_EDIT_OPTIONS } from '@/features/Editing/form/userEditOptions';
import { useDocumentId } from '@/features/Editing/hooks/useDocumentId';

/** A landing is saved without `landingSiteIds`. The form keeps them, in case the type is switched back. */
const resolveSiteInput: Resolver<SiteInput> = (values, context, options) => {
  const landingSiteIds = values.type === 'takeoff' ? values.landingSiteIds : [];
  return zodResolver(siteInputSchema)({ ...values, landingSiteIds }, context, options);
};

/** `site` is undefined for a new site. */
export function useSiteForm(initialValues: SiteInput, site: Site | undefined, memberId: string) {
  const services = useServices();
  const siteId = useDocumentId(services.repositories.sites, site);
  const [baseSite, setBaseSite] = useState<SiteDraft>(site ?? { ...initialValues, id: siteId, revision: 0 });
  const [conflictingSite, setConflictingSite] = useState<Site | null>(null);
  const form = useForm<SiteInput>({ resolver: resolveSiteInput, defaultValues: initialValues });

  async function saveValues(values: SiteInput): Promise<void> {
    try {
      await saveSite(services, { ...values, id: siteId, revision: baseSite.revision }, memberId);
    } catch (error) {
      if (error instanceof SiteConflictError) {
        setConflictingSite(error.currentSite);
      }
      throw error;
    }
  }

  /** Takes over `currentSite`, except for the fields that the user has edited. */
  function rebaseForm(currentSite: Site): void {
    const values = form.getValues();
    form.reset(siteInputSchema.parse(currentSite));
    for (const fieldName of listChangedSiteFields(baseSite, values)) {
      form.setValue(fieldName, values[fieldName], USER_EDIT_OPTIONS);
    }
    setBaseSite(currentSite);
    setConflictingSite(null);
  }

  return {
    form,
    baseSite,
    conflictingSite,
    saveValues,
    rebaseForm,
    retireSite: () => saveValues({ ...baseSite, status: 'retired' }),
  };
}
